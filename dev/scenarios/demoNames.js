/** Invented names for the demo data. */
export const DEMO_TEXT = {
  en: {
    clubNight: 'Tuesday Club Night',
    openPlay: 'Saturday Open Play',
    ladder: 'Office Ladder',
    tags: ['Beginner', 'Coach'],
    groups: ['The Vances', 'Office crew', 'Carpool'],
    names:
      'Ines Vance,Marlon,Priyan,Wen Hui,Odile,Tomasz,Hollis,Dov,Renata,Cal W.,Yusuf,Farida,Milo,Nora,Teo,Delphine,Ada,Bo Lin,Zoë,Reggie,Kai,Lea,Max,Gus,Jo,Eli,Fay,Hal,Ivy,Sunil,Petra,Quinn'.split(
        ',',
      ),
  },
  'zh-Hant': {
    clubNight: '週二羽球團',
    openPlay: '週六臨打',
    ladder: '公司桌球賽',
    tags: ['新手', '教練'],
    groups: ['阿棠夫妻', '同事團', '共乘'],
    names:
      '阿棠,芮芮,柏勳,沛蓁,宥丞,小芸,昱翔,阿睿,小安,Milo,佳玲,志明,雅婷,家豪,Nora,小岑,冠霖,郁婷,老麥,小葵,湘湘,志遠,品妤,阿標,若瑄,育誠,可欣,明諺,雅筑,詠晴,阿豆,家銘'.split(
        ',',
      ),
  },
};

/** 40 code points each, the limit for a name. */
export const LONG_NAMES = [
  'Maximiliana Wolfeschlegelstein-Hausbergs',
  'Bartholomew Featherstonehaugh-Cholmondel',
  '歐陽子晴'.repeat(10),
  'W'.repeat(40),
];

export const DEMO_RATINGS = [
  8, 4, 6, 5, 7, 5, 3, 9, 6, 4, 7, 5, 7, 5, 6, 6, 3, 8, 4, 2, 5, 8, 7, 4, 6,
];
