import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Group, ListRow } from "@/components/ui/list";
import {
  useCategories,
  useDefaultSymbol,
  useHasPin,
} from "@/hooks/data/use-overview";
import { routes } from "@/libs/routes";
import { version } from "@/package.json";
import { EraseDialog } from "./erase-dialog";

const open = (href: string) => (): void => router.navigate(href);

export function GeneralGroup(): ReactNode {
  return (
    <Group title="General">
      <ListRow
        icon="dollar-sign"
        label="Currency symbol"
        value={useDefaultSymbol()}
        onPress={open(routes.currency)}
      />
      <ListRow
        icon="tag"
        label="Categories"
        value={String(useCategories().length)}
        onPress={open(routes.categories)}
      />
    </Group>
  );
}

export function PinGroup(): ReactNode {
  const hasPin = useHasPin();
  return (
    <Group title="PIN">
      {!hasPin && (
        <ListRow
          icon="lock"
          label="Set PIN"
          hint="Keep your figures to yourself"
          onPress={open(routes.pin)}
        />
      )}
      {hasPin && (
        <ListRow icon="lock" label="Change PIN" onPress={open(routes.pin)} />
      )}
      {hasPin && (
        <ListRow
          icon="lock-open"
          label="Remove PIN"
          onPress={open(routes.removePin)}
        />
      )}
    </Group>
  );
}

export function AppGroup({ onAsk }: { onAsk(): void }): ReactNode {
  const [erasing, setErasing] = useState(false);

  function askToErase(): void {
    onAsk();

    setErasing(true);
  }

  function finishErasing(): void {
    setErasing(false);
    router.dismissTo(routes.events);
  }

  return (
    <>
      <Group title="App">
        <ListRow
          icon="info"
          label="About"
          value={version}
          onPress={open(routes.about)}
        />
        <ListRow
          danger
          icon="trash-2"
          label="Erase all data"
          trail={null}
          onPress={askToErase}
        />
      </Group>
      {erasing && (
        <EraseDialog
          title="Erase all data?"
          message="This removes every event, expense and category from this device, and the PIN. It cannot be undone."
          onCancel={() => setErasing(false)}
          onErased={finishErasing}
        />
      )}
    </>
  );
}
