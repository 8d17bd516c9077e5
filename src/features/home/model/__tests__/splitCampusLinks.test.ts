import {splitCampusLinks} from '../splitCampusLinks';

const PUBLIC_PORTAL_URL = 'https://portal.example.edu';
const LIBRARY_LINK = {
  id: 'library',
  label: 'Library portal',
  url: 'https://library.example.edu',
};

test.each([
  ['URL', {id: 'portal', label: 'MyCampus', url: PUBLIC_PORTAL_URL}],
  [
    'label',
    {id: 'portal', label: 'Student Portal', url: 'https://my.example.edu'},
  ],
])('recognizes an imported portal by its %s', (_, portalLink) => {
  expect(
    splitCampusLinks([LIBRARY_LINK, portalLink], PUBLIC_PORTAL_URL),
  ).toEqual({portalLink, otherLinks: [LIBRARY_LINK]});
});

test('uses the public portal when none is imported', () => {
  expect(splitCampusLinks([LIBRARY_LINK], PUBLIC_PORTAL_URL)).toMatchObject({
    portalLink: {label: 'Portal', url: PUBLIC_PORTAL_URL},
    otherLinks: [LIBRARY_LINK],
  });
});
