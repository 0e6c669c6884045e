import {readProjectFile} from './projectFiles';

/** Returns the default of a string field of the server's `Settings`. */
export function getServerDefault(fieldName: string): string {
  const source = readProjectFile('backend/chalkpoint/settings.py');
  const match = new RegExp(`${fieldName}: str = "(.+)"`).exec(source);
  if (match === null) {
    throw new Error(`The server has no string setting ${fieldName}.`);
  }
  return match[1];
}
