import type { AlertState, Severity } from "../api/generated";
import { SEVERITIES } from "../domain/statusLabels";
import { IconContainer } from "./IconContainer";
import { TONE_ICONS } from "./icons";

type Props = { severity: Severity; state?: AlertState; size?: 40 | 56 };

export function SeverityIcon({ severity, state = "open", size }: Props) {
  const { tone } = SEVERITIES[severity];
  return (
    <IconContainer
      icon={TONE_ICONS[tone]}
      tone={tone}
      size={size}
      isFilled={state === "open"}
      isBold
    />
  );
}
