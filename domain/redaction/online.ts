import { matchesOf, spanOf } from './text/patterns';
import type { Span } from './types';

const MAILBOX = "(?<![\\w.+-])\\w[\\w.+'-]{0,63}(?: dot \\w{1,30}){0,2}";
const AT = '(?: ?@ ?| ?[([]at[)\\]] ?| arroba | arobase )';
const DOT = '(?:\\.| \\. | dot | punto | point | punkt )';
const HOST_PART = '[a-z\\d][a-z\\d-]{0,62}';
const COMMON_ENDING = '(?:com|org|net|edu|gov|de|fr|es|mx|in|cn|uk)\\b';

const EMAIL = new RegExp(
  `${MAILBOX}(?:${AT}${HOST_PART}(?:${DOT}[a-z][a-z\\d-]{1,62}){1,4}|@[a-z]{3,30}| at ${HOST_PART} dot ${COMMON_ENDING})`,
  'g',
);
const WEB_ADDRESS = /\b(?:https?:\/\/|www\.)[!-~]{0,2000}[\w/]/g;
const HANDLE = /(?<![\w@])@[a-z][\w.]{2,30}\w/g;
const USER_NAME =
  /\b(?<=(?:微信号?|wechat id|username)(?::| is|是)? ?)(?!is\b)[a-z][\w.-]{3,30}\w/g;
const BYTE = '(?:25[0-5]|2[0-4]\\d|1?\\d?\\d)';
const IP_ADDRESS = new RegExp(
  `(?<![\\w.:])(?:${BYTE}(?:\\.${BYTE}){3}(?!\\.?\\d)|[a-f\\d]{1,4}(?::[a-f\\d]{1,4}){7})`,
  'g',
);

/** Emails, web addresses, handles and IP addresses. */
export function findOnlineAddresses(text: string): Span[] {
  const links = [WEB_ADDRESS, HANDLE, USER_NAME, IP_ADDRESS].flatMap((pattern) =>
    matchesOf(pattern, text),
  );
  return [
    ...matchesOf(EMAIL, text).map((match) => spanOf('email', match)),
    ...links.map((match) => spanOf('link', match)),
  ];
}
