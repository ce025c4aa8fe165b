// uuid calls crypto.getRandomValues, which Hermes does not provide.
import 'react-native-get-random-values';
import { v4 as generateUuid } from 'uuid';

export function generateId(): string {
  return generateUuid();
}
