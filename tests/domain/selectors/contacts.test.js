import { getContactNames, hasNamesake, searchByName } from '../../../domain/selectors/contacts.js';

/** Each of `fieldLists` is `[name, note]`. A contact's id is its index. */
function createContacts(...fieldLists) {
  return fieldLists.map(([name, note = ''], index) => ({ id: String(index), name, note }));
}

describe('searchByName', () => {
  const contacts = createContacts(['zoe'], ['Émile', 'left-handed'], ['Bob'], ['王小明']);

  it.each([
    ['', ['Bob', 'Émile', 'zoe', '王小明']],
    ['EMI', ['Émile']],
    ['ｂｏ', ['Bob']],
    ['小明', ['王小明']],
    ['left', ['Émile']],
    ['.*', []],
  ])('for "%s" gives %j', (query, expectedNames) => {
    expect(searchByName(contacts, query).map((contact) => contact.name)).toEqual(expectedNames);
  });
});

describe('getContactNames', () => {
  it.each([
    ['a note', ['tall', ''], ['Al (tall)', 'Al (2)']],
    ['a number when the notes are equal', ['tall', 'tall'], ['Al (1)', 'Al (2)']],
    ['a number when the note is long', ['x'.repeat(17), ''], ['Al (1)', 'Al (2)']],
    ['a number when the note is a number', ['2', ''], ['Al (1)', 'Al (2)']],
  ])('tells namesakes apart by %s', (_, notes, expectedNames) => {
    const contacts = createContacts(...notes.map((note) => ['Al', note]));
    expect([...getContactNames(contacts).values()]).toEqual(expectedNames);
  });

  it('leaves a unique name as it is', () => {
    expect(getContactNames(createContacts(['Al', 'tall'])).get('0')).toBe('Al');
  });
});

describe('hasNamesake', () => {
  const contacts = createContacts(['Zoë']);

  it('ignores case and accents', () => {
    expect(hasNamesake(contacts, ' ZOE')).toBe(true);
  });

  it('ignores the contact being edited', () => {
    expect(hasNamesake(contacts, 'Zoë', '0')).toBe(false);
  });
});
