import {extractCode, parseEmail} from '../../src/domain/signIn';

it.each([
  [' Thandi@Example.co.za ', 'thandi@example.co.za'],
  ['thandi+tsela@example.com', 'thandi+tsela@example.com'],
  ['thandi@example', null],
  ['thandi@example.', null],
  ['thandi m@example.com', null],
  ['0821234567', null],
  ['', null],
])('parses the address "%s" as %s', (text, expected) => {
  expect(parseEmail(text)).toBe(expected);
});

it.each([
  ['012', '012'],
  ['012345', '012345'],
  [' 012 345\n', '012345'],
  ['012-345', '012345'],
  ['0123456', '012345'],
  ['Valid for 10 minutes: 012345.', '012345'],
  ['abc', ''],
])('extracts from %j the code "%s"', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
