import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { act, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler, Platform } from "react-native";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { OptionSheet } from "./OptionSheet";
import { SearchField } from "./SearchField";

function SearchSheet() {
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState("");
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Recipient">
        <SearchField placeholder="Search" value={searchText} onChangeText={setSearchText} />
      </BottomSheet>
    </>
  );
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

async function openSearchSheet() {
  render(<SearchSheet />, { wrapper: BottomSheetModalProvider });
  await pressButton("Open");
  await screen.findByText("Recipient");
}

function expectSheetToClose() {
  return waitFor(() => expect(screen.queryByText("Recipient")).not.toBeOnTheScreen());
}

afterEach(() => jest.restoreAllMocks());

test("opens again after it was closed", async () => {
  await openSearchSheet();
  await pressButton("Close");
  await expectSheetToClose();

  await pressButton("Open");

  expect(await screen.findByText("Recipient")).toBeOnTheScreen();
});

test("an input in the sheet follows a value that its owner resets", async () => {
  await openSearchSheet();
  await userEvent.type(screen.getByRole("searchbox"), "Max");

  await pressButton("Clear search");

  expect(screen.getByRole("searchbox")).toHaveDisplayValue("");
});

test("OptionSheet reports the chosen value and requests closing", async () => {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  const options = [
    { value: null, label: "All" },
    { value: "critical", label: "Critical" },
  ];
  render(<OptionSheet isOpen title="Severity" options={options} value={null} {...handlers} />, {
    wrapper: BottomSheetModalProvider,
  });

  await userEvent.press(await screen.findByRole("radio", { name: "Critical", checked: false }));

  expect(handlers.onChange).toHaveBeenCalledWith("critical");
  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

test("closes on Android's back button", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await openSearchSheet();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  act(() => void handleBackPress());

  await expectSheetToClose();
});
