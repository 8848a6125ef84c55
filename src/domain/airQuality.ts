// Breakpoints of the US Air Quality Index for the 24-hour mean of PM2.5, in µg/m³.
const AIR_QUALITY_BANDS = [
  { upperBound: 9.1, label: "Good" },
  { upperBound: 35.5, label: "Moderate" },
  { upperBound: 125.5, label: "Poor" },
];

export function describeAirQuality(pm25Values: number[]): string {
  const mean = pm25Values.reduce((sum, value) => sum + value, 0) / pm25Values.length;
  return AIR_QUALITY_BANDS.find(({ upperBound }) => mean < upperBound)?.label ?? "Very poor";
}
