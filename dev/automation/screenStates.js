import {
  breakClock,
  chooseFile,
  openFinishSheet,
  openOptions,
  openQueuedMatch,
  openScoredMatch,
  openSegment,
  openSession,
  openSessionMenu,
  openWaitingPlayer,
  restoreOwnBackup,
  scrollTo,
  setClipboardText,
  swapFirstPlayer,
  tapCheckboxes,
  tapKey,
  tapMatching,
  typeScores,
  typeText,
} from './stateSteps.js';

const SIGN_UP_LIST = `Thursday badminton 🏸
7-9pm, £6 each
1. Milo ✅
2. Harriet Voss Lv7
3. 陳昱安 +1
4. Anne-Marie L12
5. ${'Featherstonehaugh '.repeat(3)}

Waitlist
1. Otis
Can't make it: Rosa`;
const BIG5_CSV = [0xa9, 0x6d, 0xa6, 0x57, 0x0a, 0xa4, 0x70, 0xa9, 0xfa, 0x0a];

const contacts = [tapKey('contacts.title')];
const groups = [...contacts, tapKey('groups.title')];
const settings = [tapKey('settings.title')];
const editor = [tapKey('editor.newTitle')];
const finish = [openSession, openFinishSheet];
const queue = [openSession, openSegment('queue')];
const players = [openSession, openSegment('players')];
const history = [openSession, openSegment('history')];
const addPlayers = [...players, tapKey('players.add')];
const selection = [...players, tapCheckboxes(1, 2)];
const pastedList = [setClipboardText(SIGN_UP_LIST), ...addPlayers, tapKey('roster.paste')];
const fromMenu = (key) => [openSession, openSessionMenu, tapKey(key)];

/** Every screen, sheet and state, as `name: [scenario, ...steps]`. */
export const SCREEN_STATES = {
  'sessions-empty': ['empty'],
  sessions: ['busy-club'],
  'sessions-long-names': ['long-names'],
  'sessions-menu': ['busy-club', openOptions],
  'sessions-archive': ['busy-club', openOptions, tapKey('sessions.archive')],
  'sessions-delete': ['busy-club', openOptions, tapKey('common.delete')],
  editor: ['empty', ...editor],
  'editor-error': ['empty', ...editor, tapKey('common.save')],
  'editor-rotation': ['empty', ...editor, scrollTo('rotationModes.standard.name')],
  'editor-date': ['empty', ...editor, tapKey('editor.date')],
  'editor-end-time': ['empty', ...editor, tapKey('editor.endTime')],
  'editor-discard': ['empty', ...editor, typeText('editor.name', 'Friday'), tapKey('common.back')],

  'courts-new': ['new-session', openSession],
  'courts-ready': ['ready-to-start', openSession],
  'courts-announced': ['ready-to-start', openSession, tapMatching(', %s$', 'courts.startNext')],
  courts: ['club-night', openSession],
  'courts-mixed': ['busy-club', openSession],
  'courts-next-in-line': ['next-in-line', openSession],
  'courts-overtime': ['overtime', openSession],
  'courts-one': ['one-court', openSession],
  'courts-forty': ['forty-courts', openSession],
  'courts-pickleball': ['pickleball', openSession],
  'courts-tennis': ['tennis', openSession],
  'courts-singles': ['singles', openSession],
  'courts-long-names': ['long-names', openSession],
  'courts-group-offer': ['group-conflict', openSession],
  'court-menu': ['club-night', openSession, openOptions],
  'court-rename': ['club-night', openSession, openOptions, tapKey('courts.rename')],
  'court-closing': ['club-night', openSession, openOptions, tapKey('courts.unavailable')],
  'court-layout': ['pickleball', ...fromMenu('courts.layout')],

  finish: ['club-night', ...finish, typeScores('21', '18')],
  'finish-error': ['club-night', ...finish, typeScores('21'), tapKey('finish.finish')],
  'finish-resting': ['next-in-line', ...finish, tapMatching(', %s$', 'finish.nextStatus.waiting')],
  'finish-mix': ['exact-fit', ...finish],
  'finish-near-end': ['near-end', ...finish],
  'finish-long-names': ['long-names', ...finish],
  'finish-edit-next': ['club-night', ...finish, tapKey('finish.goesOnNext')],
  swap: ['busy-club', ...finish, tapKey('swap.swap')],
  'swap-substitutes': ['club-night', ...finish, tapKey('swap.swap'), swapFirstPlayer],

  'queue-empty': ['ready-to-start', ...queue],
  'queue-not-enough': ['new-session', ...queue, tapKey('queue.generate')],
  queue: ['busy-club', ...queue],
  'queue-long-names': ['long-names', ...queue],
  'queue-match': ['busy-club', ...queue, openQueuedMatch],
  'queue-manual': ['club-night', ...queue, tapKey('queue.manualMatch'), tapCheckboxes(0, 2, 3)],

  'players-empty': ['new-session', ...players],
  players: ['club-night', ...players],
  'players-check-in': [
    'check-in',
    ...players,
    tapMatching('^%s$', 'players.checkInPlayer', { name: '.+' }),
  ],
  'players-long-names': ['long-names', ...players],
  'players-no-results': [
    'club-night',
    ...players,
    tapKey('players.search'),
    typeText('players.search', 'qq'),
  ],
  'players-selection': ['club-night', ...selection],
  'players-locked-match': [
    'ready-to-start',
    ...queue,
    tapKey('queue.generate'),
    tapKey('queue.announce'),
    tapKey('announcement.dismiss'),
    openSegment('players'),
    openWaitingPlayer,
    tapKey('players.rest'),
  ],
  player: ['club-night', ...players, openWaitingPlayer],
  'player-groups': ['group-conflict', ...players, openWaitingPlayer],
  tags: ['club-night', ...selection, tapKey('tags.apply')],
  'tags-edit': [
    'club-night',
    ...selection,
    tapKey('tags.apply'),
    tapMatching('^%s$', 'common.editItem', { name: '.+' }),
  ],
  'tags-limit': [
    'limits',
    ...selection,
    tapKey('tags.apply'),
    typeText('tags.new', 'Extra'),
    tapKey('tags.createAndApply'),
  ],
  'add-contacts': ['busy-club', ...addPlayers],
  'add-groups': [
    'busy-club',
    ...addPlayers,
    tapKey('groups.title'),
    tapMatching(', %s', 'groups.playTogether'),
  ],
  'add-new': ['new-session', ...addPlayers],
  'import-text': ['new-session', setClipboardText(''), ...players, tapKey('roster.paste')],
  'import-preview': ['ready-to-start', ...pastedList],
  'import-row': [
    'ready-to-start',
    ...pastedList,
    tapMatching('^%s$', 'common.editItem', { name: 'Milo' }),
  ],
  'import-encoding': ['empty', ...contacts, chooseFile('roster.chooseFile', 'list.csv', BIG5_CSV)],
  'import-unsupported': ['empty', ...contacts, chooseFile('roster.chooseFile', 'list.xlsx', 'PK')],

  'history-empty': ['ready-to-start', ...history],
  history: ['busy-club', ...history],
  'history-correct': ['club-night', ...history, openScoredMatch],
  'history-filter': ['club-night', ...history, tapKey('history.filter')],
  'session-menu': ['busy-club', openSession, openSessionMenu],
  'session-rotation': ['club-night', ...fromMenu('editor.rotation')],
  'session-groups': ['group-conflict', ...fromMenu('groups.title')],
  'session-end': ['club-night', ...fromMenu('session.end')],
  'session-archived': ['ended', openSession],
  display: ['club-night', ...fromMenu('display.title')],
  'display-mixed': ['busy-club', ...fromMenu('display.title')],
  'display-forty': ['forty-courts', ...fromMenu('display.title')],
  'summary-empty': ['ready-to-start', ...fromMenu('summary.title')],
  summary: ['ended', ...fromMenu('summary.title')],
  'summary-fairness': ['ended', ...fromMenu('summary.title'), tapKey('summary.fairness')],
  'summary-courts': ['ended', ...fromMenu('summary.title'), tapKey('summary.courtUse')],

  'contacts-empty': ['empty', ...contacts],
  contacts: ['long-names', ...contacts],
  'contacts-menu': ['club-night', ...contacts, tapKey('contacts.importExport')],
  'contact-namesake': [
    'club-night',
    ...contacts,
    tapKey('contacts.new'),
    typeText('contactForm.name', 'milo'),
  ],
  'contact-discard': [
    'empty',
    ...contacts,
    tapKey('contacts.new'),
    typeText('contactForm.name', 'Ada'),
    tapKey('common.close'),
  ],
  'contact-delete': [
    'group-conflict',
    ...contacts,
    tapMatching(', %s$', 'common.rating', { rating: 6 }),
    tapKey('contacts.delete'),
  ],
  'groups-empty': ['empty', ...groups],
  groups: ['busy-club', ...groups],
  'group-error': [
    'club-night',
    ...groups,
    tapKey('groups.new'),
    tapCheckboxes(0),
    tapKey('common.save'),
  ],

  settings: ['club-night', ...settings],
  'settings-data': ['corrupt-data', tapKey('common.ok'), ...settings, scrollTo('backup.create')],
  'settings-delete': ['busy-club', ...settings, tapKey('settings.deleteAll')],
  restore: ['busy-club', ...settings, restoreOwnBackup],
  'restore-done': ['busy-club', ...settings, restoreOwnBackup, tapKey('backup.merge.confirm')],
  'restore-truncated': ['empty', ...settings, chooseFile('backup.restore', 'backup.json', '')],
  'failed-write': ['failed-write', ...finish, tapKey('finish.finish')],
  'failed-read': ['failed-read'],
  'corrupt-data': ['corrupt-data'],
  'newer-format': ['newer-format'],
  recovery: ['club-night', breakClock, openSession],
};

const SETTLE_TIME_MS = 600;

/** Opens the state `name` in `preview` (from startPreviewBrowser) and returns its page driver. */
export async function openScreenState(preview, name, options) {
  const [scenario, ...steps] = SCREEN_STATES[name];
  const driver = await preview.openApp({ ...options, scenario });
  for (const step of steps) {
    await step(driver);
  }
  await driver.page.waitForTimeout(SETTLE_TIME_MS);
  return driver;
}
