import {parseOpenedUrl} from 'data/import/parseOpenedUrl';

test.each([
  'https://chalkpoint.example/p/aB3dE5gH9k',
  'https://chalkpoint.example/p/aB3dE5gH9k/?utm_source=chat#top',
  'HTTPS://Chalkpoint.example/p/aB3dE5gH9k.',
  'chalkpoint://p/aB3dE5gH9k',
])('%s is a live link', url => {
  expect(parseOpenedUrl(url)).toEqual({kind: 'link', shareId: 'aB3dE5gH9k'});
});

test.each([
  'file:///tmp/My%20playbook.chalkpoint',
  'content://com.mail.provider/p/12345',
])('%s is a file', url => {
  expect(parseOpenedUrl(url)).toEqual({kind: 'file', url});
});

test.each([
  'chalkpoint://',
  'chalkpoint://p/../events',
  'https://chalkpoint.example',
  'https://chalkpoint.example/board',
])('%s only opens the app', url => {
  expect(parseOpenedUrl(url)).toBeNull();
});
