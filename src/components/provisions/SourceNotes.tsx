import type { Source } from '../../types/meta';
import { formatNumericDate } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';

/** The provision's last amendment and the source's caveat, where there are any. */
export function SourceNotes({ source, amendedAt }: { source: Source; amendedAt?: string | null }) {
  return (
    <>
      {amendedAt && (
        <AppText size="caption" tone="secondary">
          Последнее изменение — {formatNumericDate(amendedAt)}
        </AppText>
      )}
      {source.caveat && <Notice text={source.caveat} />}
    </>
  );
}
