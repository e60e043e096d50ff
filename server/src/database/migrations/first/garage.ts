import type { Db } from '../../types';
import { BIG, createTable, ID, INT, optional, reference, TEXT, whereSet } from '../ddl';

export async function createGarageTables(db: Db): Promise<void> {
  await createTable(db, 'cars', {
    columns: {
      id: ID,
      ownerId: reference('users'),
      state: TEXT,
      make: TEXT,
      model: TEXT,
      nickname: 'text',
      year: INT,
      plate: TEXT,
      plateKey: TEXT,
      fuel: TEXT,
      engine: 'text',
      gearbox: 'text',
      colour: 'text',
      stockHp: INT,
      stockTorqueNm: optional(INT),
      currentHp: INT,
      stage: INT,
      mapVersion: 'text',
      requiredFuel: 'text',
      vin: 'text',
      odometerKm: optional(INT),
      purchaseDate: 'text',
      notes: 'text',
      isDefault: INT,
      createdAt: BIG,
    },
    indexes: [
      { on: ['ownerId', 'createdAt', 'id'] },
      { on: ['plateKey', 'ownerId'], unique: true, where: "state = 'active'" },
    ],
  });
  const carId = reference('cars', 'cascade');
  await createTable(db, 'carParts', {
    columns: { id: ID, carId, name: TEXT, source: TEXT, fittedOn: 'text' },
    indexes: [{ on: ['carId', 'id'] }],
  });
  await createTable(db, 'dueItems', {
    columns: {
      id: ID,
      carId,
      title: TEXT,
      source: TEXT,
      dueDate: 'text',
      dueKm: optional(INT),
      repeatMonths: optional(INT),
      repeatKm: optional(INT),
      priceItemId: reference('priceItems', 'set null'),
      noticedAt: optional(BIG),
    },
    indexes: [{ on: ['carId', 'id'] }, whereSet('priceItemId')],
  });
  await createTable(db, 'odometerReadings', {
    columns: { id: ID, carId, date: TEXT, odometerKm: INT },
    indexes: [{ on: ['carId', 'date'] }],
  });
  await createTable(db, 'handOvers', {
    columns: { carId, codeHash: `${TEXT} unique`, expiresAt: BIG },
    primaryKey: ['carId'],
  });
}
