import type { Banner } from '../../lib/protocol/models';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { ListRow } from '../ui/ListRow';
import { Switch } from '../ui/Switch';

export function BannerRow({ banner }: { banner: Banner }) {
  const { submitCommand } = useRuntime();
  return (
    <ListRow
      icon={banner.visible ? 'megaphone' : 'megaphone-outline'}
      title={banner.name}
      actions={
        <Switch
          label={banner.name}
          isOn={banner.visible}
          sendsCommand
          onChange={(visible) =>
            submitCommand({ type: 'banner.set', params: { bannerId: banner.id, visible } })
          }
        />
      }
    />
  );
}
