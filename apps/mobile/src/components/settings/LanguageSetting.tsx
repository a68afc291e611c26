import { useState, type ReactElement } from "react";

import {
  LANGUAGE_CODES,
  languageFor,
  LANGUAGES,
  type Language,
} from "@companion/core/catalog/language";
import { editionRecord } from "@companion/sync/catalog/edition";
import CatalogProgress from "@/components/CatalogProgress";
import ChoiceList, { type Choice } from "@/components/ChoiceList";
import Notice from "@/components/Notice";
import Row from "@/components/Row";
import Sheet from "@/components/Sheet";
import { useCatalogUpdate } from "@/lib/catalog/use-catalog-update";
import { useRecord } from "@/lib/records/use-record";
import { useSync } from "@/lib/runtime/use-runtime";
import { useSettings } from "@/lib/settings/use-settings";

const TITLE = "Language of item names";

export default function LanguageSetting(): ReactElement {
  const [{ language }, change] = useSettings();
  const phoneLanguage = languageFor(useSync().ports.locale);
  const edition = useRecord(editionRecord);
  const { failure, retry } = useCatalogUpdate();
  const [isOpen, setIsOpen] = useState(false);

  const choices: Choice<Language | null>[] = [
    { value: null, label: `Same as the phone (${LANGUAGES[phoneLanguage]})` },
    ...LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGES[value] })),
  ];
  const isBehind = edition?.endsWith(language ?? phoneLanguage) === false;

  return (
    <>
      <Row
        icon="translate"
        title={TITLE}
        detail={choices.find(({ value }) => value === language)?.label}
        onPress={() => setIsOpen(true)}
      />
      <CatalogProgress />
      {failure && isBehind && (
        <Notice
          icon="alert-circle-outline"
          text="The names in this language could not be downloaded. The old ones stay until they are."
          action={{ label: "Retry", onPress: retry }}
        />
      )}
      {isOpen && (
        <Sheet title={TITLE} onClose={() => setIsOpen(false)}>
          <ChoiceList
            label={TITLE}
            choices={choices}
            value={language}
            onChange={(picked) => {
              setIsOpen(false);
              change({ language: picked });
            }}
          />
        </Sheet>
      )}
    </>
  );
}
