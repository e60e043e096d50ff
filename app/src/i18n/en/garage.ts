export const garage = {
  stage: 'Stage {{stage}}',
  stock: 'Stock',
  fuel: { petrol: 'Petrol', diesel: 'Diesel', hybrid: 'Hybrid' },
  odometer: {
    query: {
      title: 'Is this mileage right?',
      lower: '{{km}} is less than the {{otherKm}} recorded earlier, on {{otherDate}}.',
      higher: '{{km}} is more than the {{otherKm}} recorded later, on {{otherDate}}.',
      keep: 'Save anyway',
      change: 'Change it',
    },
  },
  build: {
    stage: 'Tune',
    map: 'Map',
    fuel: 'Required fuel',
    noParts: 'No parts are listed yet.',
    fitted: 'Fitted {{date}}',
    source: { workshop: 'Workshop', owner: 'Owner', previous: 'Earlier owner' },
  },
} as const;
