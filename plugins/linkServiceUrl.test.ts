import { linkServiceUrl } from './linkServiceUrl';

const gradleRelease = { NODE_ENV: 'production' };
const xcodeRelease = { CONFIGURATION: 'Release' };

it.each([
  undefined,
  '',
  'links.example',
  'http://links.example',
  'https://',
  'https://links.example/#',
])('fails a release whose address is %p', (LINK_SERVICE_URL) => {
  expect(() => linkServiceUrl({ ...gradleRelease, LINK_SERVICE_URL })).toThrow('LINK_SERVICE_URL');
  expect(() => linkServiceUrl({ ...xcodeRelease, LINK_SERVICE_URL })).toThrow('LINK_SERVICE_URL');
});

it('drops spaces and a trailing slash', () => {
  const LINK_SERVICE_URL = ' https://links.example/ ';
  expect(linkServiceUrl({ ...gradleRelease, LINK_SERVICE_URL })).toBe('https://links.example');
});

it('lets a development build go without an address', () => {
  expect(linkServiceUrl({ NODE_ENV: 'development' })).toBe('');
});

it('lets a debug build in Xcode bundle its widgets without an address', () => {
  expect(linkServiceUrl({ NODE_ENV: 'production', CONFIGURATION: 'Debug' })).toBe('');
});
