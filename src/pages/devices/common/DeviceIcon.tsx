import type { DeviceStatus } from "../../../api/generated";
import { IconContainer } from "../../../components/IconContainer";
import { COMMON_DEVICE_TYPES } from "./deviceLabels";

type Props = { type: string; status?: DeviceStatus; size?: 40 | 56 };

export function DeviceIcon({ type, status, size }: Props) {
  const commonType = COMMON_DEVICE_TYPES.find(
    ({ label }) => label.toLowerCase() === type.toLowerCase(),
  );
  const tone = status === "retired" ? "neutral" : "accent";
  return <IconContainer icon={commonType?.icon ?? "Box"} tone={tone} size={size} />;
}
