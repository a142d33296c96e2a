import type { ShareDisplayState } from '../../hooks/useShareDisplayState';
import type { Tone } from '../../types/theme';
import type { IconName } from '../ui/Icon';

export const SHARE_APPEARANCE: Record<ShareDisplayState, { tone: Tone; icon: IconName }> = {
  local: { tone: 'secondary', icon: 'phone-portrait-outline' },
  queued: { tone: 'warning', icon: 'time' },
  uploading: { tone: 'primary', icon: 'cloud-upload' },
  uploaded: { tone: 'success', icon: 'cloud-done' },
  partlyUploaded: { tone: 'success', icon: 'cloud-outline' },
  failed: { tone: 'danger', icon: 'alert-circle' },
};
