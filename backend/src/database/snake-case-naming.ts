import { DefaultNamingStrategy } from 'typeorm';

/** Maps the property `createdAt` to the column `created_at`, so SQL needs no quoted names. */
export class SnakeCaseNamingStrategy extends DefaultNamingStrategy {
  override columnName(propertyName: string, customName: string | undefined): string {
    return customName ?? propertyName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
  }
}
