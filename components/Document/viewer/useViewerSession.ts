import { useEffect, useState } from 'react';
import { useArchive } from '@/context/ArchiveContext';
import { ViewerSession } from '@/core/documents/ViewerSession';

/** Returns a session whose decrypted files are deleted when the component unmounts. */
export function useViewerSession(): ViewerSession {
  const archive = useArchive();
  const [session] = useState(() => new ViewerSession(archive));
  useEffect(() => () => void session.deletePlaintextFiles(), [session]);
  return session;
}
