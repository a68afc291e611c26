import type { ReactElement } from "react";

import { LEGAL_SECTIONS } from "@companion/core/legal";

export default function LegalPage(): ReactElement {
  return (
    <main>
      <header>
        <h1>Legal and privacy</h1>
        <p>For an unofficial, read-only VALORANT companion and its relay.</p>
      </header>
      {LEGAL_SECTIONS.map(({ title, paragraphs }) => (
        <section key={title}>
          <h2>{title}</h2>
          {paragraphs.map((paragraph) => (
            <p key={paragraph}>{paragraph}</p>
          ))}
        </section>
      ))}
    </main>
  );
}
