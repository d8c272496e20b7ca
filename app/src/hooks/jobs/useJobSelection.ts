import { useState } from 'react';

export interface JobSelection {
  isActive: boolean;
  /** Ticks outlast a change of the list, so that jobs from several searches can be sent together. */
  ids: ReadonlySet<string>;
  start: () => void;
  end: () => void;
  setTicked: (jobIds: string[], isTicked: boolean) => void;
}

export function useJobSelection(): JobSelection {
  const [isActive, setIsActive] = useState(false);
  const [ids, setIds] = useState(new Set<string>());

  return {
    isActive,
    ids,
    start: () => setIsActive(true),
    end() {
      setIsActive(false);
      setIds(new Set());
    },
    setTicked(jobIds, isTicked) {
      setIds((before) => {
        const after = new Set(before);
        for (const id of jobIds) {
          if (isTicked) after.add(id);
          else after.delete(id);
        }
        return after;
      });
    },
  };
}
