export const garage = {
  stage: 'Stage {{stage}}',
  stock: 'Stock',
  fuel: { petrol: 'Petrol', diesel: 'Diesel', hybrid: 'Hybrid' },
  build: {
    stage: 'Tune',
    map: 'Map',
    fuel: 'Required fuel',
    noParts: 'No parts are listed yet.',
    fitted: 'Fitted {{date}}',
    source: { workshop: 'Workshop', owner: 'Owner', previous: 'Earlier owner' },
  },
} as const;
