export const MAX_TEXT_LENGTHS = {
  code: 30,
  customerName: 120,
  location: 120,
  sampleLabel: 120,
  technicianName: 120,
  technicianReg: 40,
} as const;
