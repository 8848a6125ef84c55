import { Image } from "expo-image";
import { View } from "react-native";
import { FormField } from "../../components/FormField";
import { IconButton } from "../../components/IconButton";
import { IconContainer } from "../../components/IconContainer";
import { ListRow } from "../../components/ListRow";
import { PhotoSourceButtons } from "../../components/PhotoSourceButtons";
import { Text } from "../../components/Text";
import { useInputSurfaceStyle } from "../../components/useInputSurfaceStyle";
import type { LocalFile } from "../../domain/dependencies/FileStorage";
import { formatFileSize } from "../../domain/documents";
import { reportFailure } from "../../feedback/actionFeedback";
import { useDependencies } from "../../hooks/useDependencies";
import { createStylesHook } from "../../theme/createStylesHook";
import { RADII, SPACING } from "../../theme/layout";
import type { SelectedFile } from "./documentForm";

const EXTENSION_PATTERN = /\.[a-z]+$/i;

type Props = {
  value: SelectedFile | null;
  error?: string;
  onChange: (file: SelectedFile | null) => void;
};

export function DocumentFileField({ value: file, error, onChange }: Props) {
  const styles = useStyles();
  const surfaceStyle = useInputSurfaceStyle({ isInvalid: Boolean(error) });
  const { documentPicker } = useDependencies();

  async function chooseFile(): Promise<void> {
    const pickedFile = await documentPicker.pickDocument();
    if (!pickedFile) return;
    onChange({ ...pickedFile, suggestedName: pickedFile.name.replace(EXTENSION_PATTERN, "") });
  }

  function handlePhotos([photo]: LocalFile[]): void {
    if (photo) onChange({ ...photo, name: "Photo", suggestedName: "" });
  }

  if (!file) {
    return (
      <FormField label="File" error={error}>
        <View style={surfaceStyle}>
          <ListRow
            aria-label="Choose a file"
            leading={<IconContainer icon="DocumentUpload" />}
            title="Choose a file"
            subtitle="PDF or image, up to 10 MB"
            hasChevron={false}
            onPress={() => chooseFile().catch(reportFailure)}
          />
        </View>
        <PhotoSourceButtons maxCount={1} onPick={handlePhotos} />
      </FormField>
    );
  }

  const isImage = file.mimeType.startsWith("image/");
  return (
    <FormField label="File" error={error}>
      <View style={[surfaceStyle, styles.fileRow]}>
        {isImage ? (
          <Image source={{ uri: file.uri }} cachePolicy="none" style={styles.thumbnail} />
        ) : (
          <IconContainer icon="DocumentText" />
        )}
        <View style={styles.description}>
          <Text variant="headline" numberOfLines={2}>
            {file.name}
          </Text>
          {file.sizeBytes !== undefined && (
            <Text variant="footnote" color="textSecondary">
              {formatFileSize(file.sizeBytes)}
            </Text>
          )}
        </View>
        <IconButton
          icon="Close"
          label="Remove file"
          variant="muted"
          onPress={() => onChange(null)}
        />
      </View>
    </FormField>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fileRow: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.rowPadding,
    paddingRight: 4,
  },
  thumbnail: { width: 40, height: 40, borderRadius: RADII.icon, backgroundColor: colors.border },
  description: { flex: 1, paddingLeft: 12, paddingVertical: 10 },
}));
