import type { Db } from '../../types';
import { BIG, createTable, ID, INT, optional, reference, TEXT } from '../ddl';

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
      stockHp: INT,
      currentHp: INT,
      stage: INT,
      vin: 'text',
      odometerKm: optional(INT),
      isDefault: INT,
      createdAt: BIG,
    },
    indexes: [
      { on: ['ownerId', 'createdAt', 'id'] },
      { on: ['plateKey', 'ownerId'], unique: true, where: "state = 'active'" },
    ],
  });
  await createTable(db, 'odometerReadings', {
    columns: { id: ID, carId: reference('cars', 'cascade'), date: TEXT, odometerKm: INT },
    indexes: [{ on: ['carId', 'date'] }],
  });
}
