import type { ReactElement } from "react";

import type { Item } from "@companion/core/catalog/item";
import { formatDiscount, formatNumber, formatVP } from "@companion/core/format";
import { colors, tierColor } from "@companion/ui/colors";

import StoryBox from "./StoryBox";
import StoryPanel from "./StoryPanel";
import StoryPicture from "./StoryPicture";
import StoryText from "./StoryText";

/** A skin and its price, filling the room that it is given. */
export default function StorySkin({
  skin,
  cost,
  discount,
  note,
  size = 13,
}: {
  skin: Item;
  cost: number;
  discount?: { baseCost: number; discountPct: number };
  note?: string;
  /** Of the name. The other lines follow from it. */
  size?: number;
}): ReactElement {
  const { ink, wash } = tierColor(skin.tier?.rank);
  const small = size * 0.75;
  return (
    <StoryPanel flex={1} wash={wash} padding={size * 0.75}>
      <StoryBox flexDirection="row" justifyContent="space-between">
        <StoryText size={small} color={ink}>
          {skin.tier?.name}
        </StoryText>
        {note ? <StoryText size={small}>{note}</StoryText> : null}
        {discount && (
          <StoryBox
            backgroundColor={colors.accent}
            paddingHorizontal={size / 3}
          >
            <StoryText size={size * 0.9} medium>
              {formatDiscount(discount.discountPct)}
            </StoryText>
          </StoryBox>
        )}
      </StoryBox>
      <StoryBox flex={1} marginVertical={4} transform={[{ rotate: "-12deg" }]}>
        <StoryPicture url={skin.image} />
      </StoryBox>
      <StoryText size={size} medium lines={2}>
        {skin.name}
      </StoryText>
      <StoryBox flexDirection="row" alignItems="baseline" gap={size / 2.5}>
        <StoryText size={size * 0.9} color={ink} medium>
          {formatVP(cost)}
        </StoryText>
        {discount && (
          <StoryText
            size={small}
            color={colors.muted}
            textDecorationLine="line-through"
          >
            {formatNumber(discount.baseCost)}
          </StoryText>
        )}
      </StoryBox>
    </StoryPanel>
  );
}
