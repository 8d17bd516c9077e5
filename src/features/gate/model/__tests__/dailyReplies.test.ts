import {buildScan, calendar} from './builders';
import {getReplyDate} from '../dailyReplies';

/** 00:00:01 on 2 April, campus time. */
const RECEIVED_AT_MS = Date.parse('2027-04-01T22:00:01Z');

test.each([
  ['counts by their own date', {date: '2027-04-01'}, '2027-04-01'],
  ['a page by its scans', {scans: [buildScan()]}, '2027-04-01'],
  ['an empty page by its arrival', {scans: []}, '2027-04-02'],
])('dates %s', (_, reply, expected) => {
  expect(getReplyDate(reply, RECEIVED_AT_MS, calendar)).toBe(expected);
});
