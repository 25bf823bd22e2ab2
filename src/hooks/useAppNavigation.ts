import { useNavigation } from '@react-navigation/native';
import type { AppNavigation } from '../navigation/stack';

export function useAppNavigation() {
  return useNavigation<AppNavigation>();
}
