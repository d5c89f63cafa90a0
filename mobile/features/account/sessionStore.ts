import type { Session } from '@key-and-tempo/contract';
import { create } from 'zustand';

export const useSession = create<{ session: Session | null }>(() => ({ session: null }));
