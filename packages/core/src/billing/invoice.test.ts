import { poLabel } from './invoice';

test.each([
  ['778', 'PO 778'],
  ['PO-123', 'PO-123'],
  ['P.O. 88', 'P.O. 88'],
  ['Pool 2', 'PO Pool 2'],
])('the PO number %s is printed as %s', (number, label) => {
  expect(poLabel(number)).toBe(label);
});
