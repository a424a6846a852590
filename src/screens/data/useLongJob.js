import { useEffect, useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { Label } from '../../components/Label';
import { Progress } from '../../components/Progress';
import { Sheet } from '../../components/Sheet';

const CANCELLED = new Error('Cancelled');
const stayOpen = () => {};

/**
 * Gives `[sheet, run]`. `run(job)` shows the sheet while `job(onProgress)` works, and gives its result,
 * or null if it was cancelled.
 */
export const useLongJob = (title) => {
  const [percent, setPercent] = useState(null);
  const cancelled = useRef(false);
  // A browser's Back closes the screen under the sheet, and the job must not go on unseen.
  useEffect(() => () => void (cancelled.current = true), []);

  const run = async (job) => {
    let shown = 0;
    const onProgress = async (fraction) => {
      if (cancelled.current) throw CANCELLED;
      if (Math.floor(100 * fraction) === shown) return;
      setPercent((shown = Math.floor(100 * fraction)));
      // A phone reads files without ever yielding, so the screen is given a turn.
      await new Promise((resolve) => setTimeout(resolve));
    };
    cancelled.current = false;
    setPercent(0);
    try {
      return await job(onProgress);
    } catch (error) {
      if (error !== CANCELLED) throw error;
      return null;
    } finally {
      setPercent(null);
    }
  };

  const sheet = percent !== null && (
    <Sheet title={title} onClose={stayOpen}>
      <Progress label={title} fraction={percent / 100} />
      <Label>{`${percent}% done. Keep the app open.`}</Label>
      <Button quiet label="Cancel" onPress={() => (cancelled.current = true)} />
    </Sheet>
  );
  return [sheet, run];
};
