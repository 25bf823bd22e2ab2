import { classifyNavigation } from './classifyNavigation';

test.each([
  ['https://arzi.example/return?id=1', 'return'],
  ['https://bank.example/pay', 'page'],
  ['https://bank.example/?next=https://arzi.example/return', 'page'],
  ['about:blank', 'page'],
  ['upi://pay?pa=treasury@bank', 'external'],
  ['FILE:///data/private', 'blocked'],
  ['intent://pay#Intent;end', 'blocked'],
])('classifies %s as %s', (url, expectedKind) => {
  expect(classifyNavigation(url, 'https://arzi.example/return')).toBe(
    expectedKind,
  );
});
