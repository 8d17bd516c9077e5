import sharp from 'sharp';

import {createAdminProject, importTables} from './support/adminProject';
import {createPerson} from './support/rows';

const PHOTO_URL = 'https://photos.example.edu/ann.jpg';

let project;

beforeEach(async () => {
  project = createAdminProject();
  await importTables(project, {people: [createPerson('ann')]});
});

afterEach(() => project.close());

const createPng = (background = 'teal') =>
  sharp({create: {width: 30, height: 40, channels: 3, background}})
    .png()
    .toBuffer();
const importFiles = files => importTables(project, {}, files);
const importPhotoUrl = (photoUrl, files) =>
  importTables(project, {people: [createPerson('ann', {photoUrl})]}, files);

test('replaces a photo when its file changes', async () => {
  await importFiles({'photos/ann.png': await createPng('teal')});
  const before = await project.readPhoto('ann');

  const summary = await importFiles({'photos/ann.PNG': await createPng('red')});

  expect(summary).toEqual({photos: {added: 0, changed: 1, unchanged: 0}});
  expect((await project.readPhoto('ann')).url).not.toBe(before.url);
});

test('stores an https URL from the roster', async () => {
  await importPhotoUrl(PHOTO_URL);

  expect(await project.readPhoto('ann')).toMatchObject({url: PHOTO_URL});
});

test('an empty photoUrl deletes a stored URL', async () => {
  await importPhotoUrl(PHOTO_URL);
  await importPhotoUrl('');

  expect(await project.readPhoto('ann')).toBeUndefined();
});

test('an empty photoUrl keeps a photo from a file', async () => {
  await importFiles({'photos/ann.png': await createPng()});
  await importPhotoUrl('');

  expect((await project.readPhoto('ann')).url).toMatch(/^data:image\/jpeg/);
});

test('a file takes precedence over a URL', async () => {
  await importPhotoUrl(PHOTO_URL, {'photos/ann.png': await createPng()});

  expect((await project.readPhoto('ann')).url).toMatch(/^data:image\/jpeg/);
});

test('a corrupt photo stops the import before any write', async () => {
  const result = importTables(
    project,
    {people: [createPerson('bo')]},
    {'photos/ann.jpg': 'not an image'},
  );

  await expect(result).rejects.toThrow(
    'photos/ann.jpg: cannot be read as a JPEG or PNG photo',
  );
  expect(await project.readPerson('bo')).toBeUndefined();
});

test('refuses a photo past the size limit', async () => {
  await expect(
    importFiles({'photos/ann.jpg': Buffer.alloc(20_000_001)}),
  ).rejects.toThrow('larger than 20 MB');
});

test('refuses the photo of an unknown person', async () => {
  await expect(
    importFiles({'photos/bo.png': await createPng()}),
  ).rejects.toThrow('photos/bo.png: "bo" is not an id in people.csv');
});

test('refuses two photos of one person', async () => {
  const png = await createPng();

  await expect(
    importFiles({'photos/ann.jpg': png, 'photos/ann.png': png}),
  ).rejects.toThrow('is for the same person as photos/ann.jpg');
});
