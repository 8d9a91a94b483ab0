export const converter = {
  title: 'Unit converter',
  attribute: 'Attribute',
  value: 'Value',
  fromUnit: 'From',
  toUnit: 'To',
  swap: 'Swap units',
  resultLabel: '{{name}}: {{value}} {{unit}} is',
  emptyResultLabel: '{{name}}: type a value to convert',
  multiply: 'Multiply by {{factor}}',
  divide: 'Divide by {{factor}}',
  rounding: 'The result is rounded to 3 significant figures.',
  densityNote:
    'Labs use g/dm³ and g/kg interchangeably, as if 1\u00a0dm³ of soil weighed 1\u00a0kg.',
} as const;
