import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useFamily } from '../../context/FamilyContext';
import { Refusal } from '../../rules/Refusal.js';
import { checkLimit } from '../../rules/reportLimits.js';
import { parseReport } from '../../rules/scan/parse.js';
import { pickDocument } from '../../services/device/documents.js';
import { discardFile } from '../../services/device/files';
import { REPORT_FILE_TYPES, readReport } from '../../services/reports.js';

const SOURCE_KINDS = { camera: 'photo', library: 'screenshot' };

const failed = (error) => ({
  problem: error instanceof Refusal ? error.message : 'That file could not be opened. Try another one.',
});

/**
 * Reads a report and opens its review. The state is one of `{ reading, progress }`, `{ problem }` and
 * `{ foundNothing }`, or empty.
 */
export const useReportReader = () => {
  const navigation = useNavigation();
  const { child, prefs, today } = useFamily();
  const [state, setState] = useState({});
  const job = useRef(null);
  useEffect(() => () => job.current?.abort(), []);

  const read = async (file, sourceKind) => {
    job.current?.abort();
    job.current = new AbortController();
    const { signal } = job.current;
    const show = (next) => signal.aborted || setState(next);
    show({ reading: true });
    try {
      const onProgress = (progress) => show({ reading: true, progress });
      const rawText = await readReport(file, { signal, onProgress });
      const parsed = parseReport(rawText, { reportDate: today, timeZone: prefs.timeZone });
      checkLimit('candidates', parsed.length);
      show({ foundNothing: !parsed.length });
      if (signal.aborted || !parsed.length) return;
      navigation.navigate('ScanReview', { childId: child.id, sourceKind, rawText, parsed, date: today });
    } catch (error) {
      show(failed(error));
    }
  };

  return {
    ...state,
    readPicture: (uri, source) => read({ uri }, SOURCE_KINDS[source]),
    readDocument: async () => {
      try {
        const file = await pickDocument(REPORT_FILE_TYPES);
        if (file) await read(file, 'document').finally(() => discardFile(file.uri));
      } catch (error) {
        setState(failed(error));
      }
    },
    stop: () => {
      job.current.abort();
      setState({});
    },
  };
};
