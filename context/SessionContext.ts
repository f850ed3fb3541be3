import type { SessionState } from '@/store/sessionStore';
import { createRequiredContext } from './createRequiredContext';

export const [SessionContext, useSession] = createRequiredContext<SessionState>('SessionContext');
