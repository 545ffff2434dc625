/**
 * The English and Chinese terms of sign-up lists, in the format of `createTermSource`. Apart from
 * WEAK_TOPIC_TERMS, no list holds a word that is also a common name.
 */

/** Heading keywords by section type, in order of precedence within one heading. */
export const HEADING_TERMS = {
  waitlisted: `wait(?:ing)?[ -]?list(?:ed)?, reserves?, stand[ -]?by, substitutes?, back[ -]?ups?,
    alternates, 候補, 後補, 侯補, 候补, 備取, 候位`,
  absent: `(?:can['’]?t|cannot|can not|unable to|won['’]?t) (?:make it|come|play|attend|go|make),
    not (?:coming|going|playing|attending|available), absent(?:ees)?, absences?, apologies,
    declined, unavailable, drop(?:ped)?[ -]?outs?, withdrawn, regrets,
    請假, 请假, 缺席, 不克(?:參加|出席|前來)?, (?:不|無法|不能)(?:參加|出席|來|到)`,
  organizers: `(?:co-?)?organi[sz]ers?, (?:organi[sz]ed|hosted) by, (?:co-?)?hosts?, admins?,
    coordinators?, 團主, 團長, 主揪, 主辦[人者]?, 負責人, 聯絡人, 召集人, 幹部`,
  notes: `notes?, rules, reminders?, notice, info(?:rmation)?, details, polic(?:y|ies), guidelines,
    instructions, important, announcements?, payments?, fees, etiquette, how to \\w+,
    what to bring, 注意(?:事項)?, 備註, 規則, 規定, 須知, 說明, 小?提醒, 公告, 團規, 守則, 辦法, 方式, 資訊`,
  confirmed: `confirmed, participants, players, attendees, attending, going, coming, playing,
    members, regulars, guests, visitors, drop[ -]?ins?, casuals?, signed[ -]up, roster,
    line[ -]?up, accepted, registered, names?, main list,
    正取, 季租, 季繳, 季打, 月租, 月繳, 年繳, 零打, 臨打, 散客, 固定(?:班底|咖)?, 會員, 名單, 姓名,
    參加者?, 出席, 已報名`,
};

/** Keywords that are too common to count anywhere but in a heading with no other words. */
export const SHORT_HEADING_TERMS = {
  waitlisted: `waiting, wl, subs?, maybes?, tentative, interested, unanswered, invited, pending,
    requested, not responded, no (?:response|reply), unconfirmed, not sure, 待定, 未定, 待確認, 未回覆`,
  absent: `out, no, away, injured, cancell?ed, cancellations, 已?取消`,
  confirmed: `in, yes, paid, unpaid, 報名, 接龍`,
};

/** Words that divide the players of one status. */
export const GROUP_TERMS = `(?:mon|tues|wednes|thurs|fri|satur|sun)days?, courts? ?(?:\\d\\d?|[a-h]),
  (?:group|team|session|slot) ?(?:\\d\\d?|[a-h]), (?:wo)?men(?:['’]?s)?, ladies, gents, boys, girls,
  beginners?, improvers?, intermediates?, advanced, juniors, adults,
  (?:週|周|星期|禮拜)[一二三四五六日天], 第?[一二三四五\\d](?:號場|時段|場|組), 時段, 場地\\d,
  [早午晚]場, [上下]半場, [男女][生子]?, 新手, 初階, 中階, 高階, 進階, [場組]`;

/** Words that add no meaning to a heading. */
export const FILLER_TERMS = `the, this, next, for, of, on, to, and, so far, who(?:['’]?s| is)?, list,
  week, tonight, today, tomorrow, sorry, currently, current, final, updated, total, only, order,
  full, max, please, club, house, event, general, sessions?, slots?, time, early, late, first,
  second, morning, afternoon, evening, night, play, game, people, pax, spots, sign[ -]?ups?,
  mon, tues?, wed, thu(?:rs?)?, fri, sat, sun, [ap]m, [a-d],
  本[週周次日], 這[週周次], 今[天日晚], 以下, 如下, 目前, 人員, 球友, 成員, 隊員, 順序, 順位, 額滿,
  開放, 球團, 活動, 繳費, 付款, 收費, [上中下]午, [早晚]上, [區者共]`;

/** Words of instructions, greetings and labels. Text that holds one is not a name. */
export const NOTICE_TERMS = `please, pls, plz, thanks?, thx, cheers, regards, sorry, hello, hey,
  ^hi, welcome, bring, wear, cancel\\w*, must, should, pay, payments?, refunds?, remember,
  (?:don|won|can|isn)['’]?t, (?:i|we|you)['’](?:m|ll|re), will be, see you, let me, if, your, our,
  we, this, that, everyone, anyone, required, provided, allowed, included, needed, available,
  booked, spots?, spaces?, slots?, places, max(?:imum)? \\d+, \\d+ (?:max|more|left|players|people),
  sign(?:ed)?[ -]?ups?, rsvp, join, reply, contact, questions?, venue, location, address, where,
  when, each, per (?:person|head|player|session|night), first come, priority, deadline, arrive, starts?, parking, shoes, shuttles?,
  shuttlecocks, rackets?, racquets?, paddles?, courts, updated?, edited, deleted, omitted,
  have fun, good luck, next (?:week|time), any,
  forwarded, mutual, add friend, sold out, fully, total, ^no \\w+, closed,
  請, 謝謝, 感謝, 歡迎, 禁止, 記得, 務必, 取消, 自備, 提供, 需, 勿, 報名, 接龍, 大家, 各位, 遞補, 依序,
  準時, 私訊, [收付繳退]費, 費用, 每人, 名額, 額滿, 滿[團了員], 已滿, 截止, [若如]有, 可以, 不[要得可],
  我們, 還[有缺差], 尚[有缺餘], 目前, 時間, 地點, 地址, 日期, 場地, 用球, 人數, 上限, 程度, 以[上下],
  匯款, 轉帳, 帳號, 停車, 冷氣, 球[鞋拍], 通知, 開放, 收回, 貼圖, 已讀, 合計, 總計,
  [下本][週周], 停打, \\d[人位名面]`;

/** Words of titles and venues. They can be part of a nickname in a numbered slot. */
export const TOPIC_TERMS = `badminton, pickleball, tennis, squash, padel, ping pong, doubles, singles,
  mixed, club, sessions?, social, league, tournament, ladder, round robin, open play, gym,
  cent(?:re|er), leisure, sports?, arena, stadium, school, academy, tonight, tomorrow, today, weekly,
  list, roster, attendance, report, sheet, export(?:ed)?, level, intermediate, beginners?, advanced,
  羽毛?球, 匹克球, 網球, 桌球, 球[館場團隊敘聚], 運動, 體育, 中心, (?<=..)(?:國[小中]|高中), 大學, 俱樂部,
  號場, [雙單]打, 暢打, 打球, 名單, 名冊, (?:週|星期|禮拜)[一二三四五六日天]`;

/** Words that are also names. Two of them, or one beside a number, mark a title or a venue. */
export const WEAK_TOPIC_TERMS = `hall, court, park, lane, road, street, price, night, evening, morning,
  week, open, play, games?, team, group, (?:mon|tues|wednes|thurs|fri|satur|sun)day, the, of, for, at,
  in, on, to, is, are, be, it, me, with, from, by, all, good, new, date, time, cost, fees?, balls,
  [路街巷號樓館]`;

/** Text that stands in a slot, or on a line of its own, in place of a name. */
export const PLACEHOLDER_TERMS = `full, open, empty, vacant, free, spare, available, tb[acd], none,
  nil, n/a, nobody, (?:your )?name(?: here)?, member, event host, message, like, follow, x{2,9},
  空[位缺]?, 缺, 待補, 從缺, 暫?無, [額已]?滿, 徵`;

export const PAID_TERMS = `(?:not |un|pre)?paid(?: cash)?, pd, venmo(?:['’]?e?d)?, paypal, zelle,
  gcash, paynow, line ?pay, (?:bank )?transfer(?:red)?,
  [已未](?:付|繳|匯|轉|收)[款費帳清]?, 付清, 付現, 現場[付繳][款費]?, 現金`;

/** Words that start a remark after a name. */
export const REMARK_TERMS = `(?:running |a bit |(?:will|might|may) be )?late, maybe, tbc, confirmed,
  arriving, leaving, bringing, from, until, sorry, thanks, please, pls, if,
  (?:可能)?會?(?:晚到|遲到|早退|早走|晚點|晚一點), 謝謝, 暫定`;

export const GUEST_TERMS = `guests?, friends?, mates?, wife, husband, partner, son, daughter,
  朋友, 友人?, 同事, 老婆, 老公, 女友, 男友`;

export const SIGN_OFF_TERMS = `(?:many )?thanks(?: all)?, thank you, cheers, (?:kind |best )?regards`;
