import {buildScan} from './builders';
import {updateScanInPages} from '../scanPages';

test('updates only the scan with the given id', () => {
  const pages = [
    {scans: [buildScan({id: 'scan1'})]},
    {scans: [buildScan({id: 'scan2'})]},
  ];

  expect(
    updateScanInPages({pages}, 'scan2', {logged: true}).pages,
  ).toMatchObject([{scans: [{logged: false}]}, {scans: [{logged: true}]}]);
});
