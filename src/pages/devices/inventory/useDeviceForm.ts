import { useFormik } from "formik";
import { object } from "yup";
import type { DeviceItem, DeviceResponse } from "../../../api/generated";
import { reportSuccess } from "../../../feedback/actionFeedback";
import { createFailureHandler } from "../../../feedback/createFailureHandler";
import { useSaveDeviceMutation } from "../../../services/deviceService";
import { createTextSchema } from "../../../utils/createTextSchema";

const DEVICE_SCHEMA = object({
  assetTag: createTextSchema({
    minLength: 1,
    maxLength: 100,
    tooShortMessage: "Scan or type the asset tag",
  }),
  type: createTextSchema({
    minLength: 1,
    maxLength: 200,
    tooShortMessage: "Choose or enter a type",
  }),
  name: createTextSchema({ minLength: 1, maxLength: 200, tooShortMessage: "Enter a name" }),
  serial: createTextSchema({ minLength: 0, maxLength: 100, tooShortMessage: "" }),
});

/** Edits `device` or, without one, adds a device. */
export function useDeviceForm(device: DeviceResponse | undefined) {
  const { assetTag = "", type = "", name = "", serial = "" } = device ?? {};
  const saveMutation = useSaveDeviceMutation(device?.id);
  const form = useFormik({
    initialValues: { assetTag, type, name, serial },
    validationSchema: DEVICE_SCHEMA,
    onSubmit: (values, { setFieldError }) =>
      saveMutation
        .mutateAsync(values)
        .then(
          () => reportSuccess(device ? "Device saved" : "Device added"),
          createFailureHandler(setFieldError, { asset_tag_in_use: "assetTag" }),
        ),
  });
  const getInputProps = (fieldName: keyof DeviceItem) => ({
    value: form.values[fieldName],
    error: form.touched[fieldName] ? form.errors[fieldName] : undefined,
    onChangeText: form.handleChange(fieldName),
  });
  return { ...form, getInputProps, isSaved: saveMutation.isSuccess };
}
