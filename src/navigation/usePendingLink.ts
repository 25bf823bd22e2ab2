import { useEffect, useMemo, useState } from 'react';
import type { IncomingLink, Links } from '../device/types';

export interface PendingLink {
  /** The link without its scheme, such as `applications/abc`. */
  path: string | null;
  clear(): void;
}

/** Holds the latest link until a navigator can open it, which may be after a sign-in. */
export function usePendingLink(links: Links): PendingLink {
  const [path, setPath] = useState<string | null>(null);

  useEffect(() => {
    function receiveLink(link: IncomingLink | null) {
      if (link?.kind === 'url') {
        setPath(link.url.replace(/^[a-z]+:\/\//i, ''));
      }
    }
    void links.getInitialLink().then(receiveLink);
    return links.subscribe(receiveLink);
  }, [links]);

  return useMemo(() => ({ path, clear: () => setPath(null) }), [path]);
}
