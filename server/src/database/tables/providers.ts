export interface ProviderTables {
  identities: { provider: 'apple' | 'google'; subject: string; userId: string };
}
