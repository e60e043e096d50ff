import { formatNumber } from '@tuning/core/format';

export const formatSize = (bytes: number): string => `${formatNumber(bytes / 2 ** 20)} MB`;
