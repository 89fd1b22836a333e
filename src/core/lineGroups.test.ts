import { groupLines } from './lineGroups';

function createLine(fields) {
  return {
    kind: 'session',
    description: 'Maths',
    quantity: 1,
    unitPrice: 35_000,
    sessionCount: null,
    serviceDate: null,
    ...fields,
  };
}

test('equal lines form one group with their dates in order', () => {
  const groups = groupLines([
    createLine({ serviceDate: '2027-01-06' }),
    createLine({ serviceDate: '2027-01-04' }),
  ]);

  expect(groups).toMatchObject([{ quantity: 2, amount: 70_000, dates: ['2027-01-04', '2027-01-06'] }]);
});

test.each([{ unitPrice: 40_000 }, { description: 'Piano' }, { kind: 'custom' }, { sessionCount: 5 }])(
  'a line that differs in %j forms its own group',
  (difference) => {
    expect(groupLines([createLine({}), createLine(difference)])).toHaveLength(2);
  },
);
