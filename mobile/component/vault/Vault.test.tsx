import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as FileSystem from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { openSettings } from "expo-linking";
import { noiseJpeg } from "@passport/server/account/photos/testing/pictures";
import { openStop, openTab, renderApp, tap, type } from "@/app/testing/renderApp";
import { platformFiles } from "@/services/photos/platformFiles";
import { platformPicker } from "@/services/photos/platformPicker";
import { preparePhoto } from "@/services/photos/preparePhoto";
import { addFromLibrary } from "@/store/vault/testing/photoSteps";
import { selectPhotosAt } from "@/store/vault/vaultSelectors";

jest.mock("expo-linking", () => ({
  getLinkingURL: () => null,
  clearInitialURL: jest.fn(),
  addEventListener: () => ({ remove: jest.fn() }),
  openSettings: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const STOP = "willis-tower";

describe("the Vault", () => {
  test("acceptance check 7: a photo added offline waits for a connection, and then uploads", async () => {
    const { phone } = await renderApp({ stamps: [STOP] });
    phone.setConnection({ online: false });
    phone.photos.willPick([{ name: "IMG_1.jpg", bytes: await noiseJpeg(1) }]);
    await openTab("Vault");
    await tap("Add photos");
    await tap("Take a photo");
    await screen.findByText("First photo");
    await tap("Done");
    await screen.findByRole("button", { name: "Photo 1, Waiting for connection" });
    phone.setConnection({ online: true });
    await screen.findByRole("button", { name: "Photo 1, Uploaded" });
    expect(screen.queryByText("1 photo to send")).toBeNull();
  });

  test("a camera that is not allowed leads to the phone's settings", async () => {
    const { phone } = await renderApp({ stamps: [STOP] });
    phone.photos.willPick("denied");
    await openStop(STOP);
    await tap("Add photo");
    await tap("Take a photo");
    await tap("Open settings");
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test("the viewer refuses a long caption, asks before losing words, and deletes only when told twice", async () => {
    const { phone } = await renderApp({ stamps: [STOP] });
    const photos = () => phone.select((state) => selectPhotosAt(state, STOP));
    await addFromLibrary(phone, STOP, await noiseJpeg(1));
    await openTab("Vault");
    await tap("Done");
    await tap(/^Photo 1/);
    await tap(/Add a caption/);
    await type("Caption", "x".repeat(201));
    await tap("Save");
    await screen.findByText("The caption can have at most 200 characters.");
    await type("Caption", " Skydeck ");
    await tap("Cancel");
    await tap("Keep editing");
    await tap("Save");
    fireEvent(await screen.findByLabelText("Public"), "valueChange", true);
    await waitFor(() => expect(photos()).toMatchObject([{ caption: "Skydeck", isPublic: true }]));
    await tap("Delete photo");
    expect(photos()).toHaveLength(1);
    await tap("Delete");
    await screen.findByText("No photos yet");
  });
});

// Expo's own stand-in for the file system, and ours for the picker and the codec.
describe("the phone's own picker and storage", () => {
  const { Directory, File, Paths } = FileSystem;
  const cached = (name: string, bytes: Uint8Array) => {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true, intermediates: true });
    file.write(new Uint8Array(bytes));
    return file;
  };

  // First, because the picker remembers for the rest of a run that it has been used.
  test("removes the copies that a killed app left, and none that this run may be adding", async () => {
    const [left, other] = [cached("ImagePicker/left.jpg", Uint8Array.of(1)), cached("other", Uint8Array.of(1))];
    await platformPicker.dropLeftovers();
    expect([left.exists, other.exists]).toEqual([false, true]);

    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    await platformPicker.pick("library", true);
    const fresh = cached("ImagePicker/fresh.jpg", Uint8Array.of(1));
    await platformPicker.dropLeftovers();
    expect(fresh.exists).toBe(true);
    [other, new Directory(Paths.cache, "ImagePicker")].forEach((entry) => entry.delete());
  });

  test("a shot is overwritten where it lies, and moved out of the cache", async () => {
    const assets = [{ uri: cached("shot.jpg", Uint8Array.of(1, 2, 3)).uri }];
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: true });
    jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValueOnce({ canceled: false, assets });
    const [picked] = await platformPicker.pick("camera", false);
    await picked.keepAs("someone", "kept.jpg", Uint8Array.of(1, 0, 3));

    const [files, kept] = [platformFiles("someone"), platformPicker.reopen("someone", "kept.jpg")];
    expect([Paths.cache.list(), await files.names(), [...(await kept.read())]]).toEqual([[], ["kept.jpg"], [1, 0, 3]]);
    await kept.discard();
    expect(await files.names()).toEqual([]);
  });

  test("asks for the camera alone, and does not open it when that is refused", async () => {
    jest.mocked(ImagePicker.launchCameraAsync).mockClear();
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    expect([await platformPicker.pick("camera", false), await platformPicker.pick("library", true)]).toEqual([
      "denied",
      [],
    ]);
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test("a picked photo outlasts an emptied cache, and leaves no copy or bitmap behind", async () => {
    const jpeg = await noiseJpeg(1);
    const [unreleased, sizes] = [new Set(), []];
    const shared = (fields: object) => {
      const object = { ...fields, release: () => unreleased.delete(object) };
      unreleased.add(object);
      return object;
    };
    jest.mocked(ImageManipulator.manipulate).mockImplementation(() => {
      let size = { width: 4032, height: 3024 };
      const context = shared({
        resize: (wanted) => (sizes.push((size = wanted)), context),
        renderAsync: async () => shared({ ...size, saveAsync: async () => cached("made.jpg", jpeg) }),
      });
      return context;
    });
    const assets = [{ uri: cached("IMG_1.HEIC", jpeg).uri }];
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

    const [picked] = await platformPicker.pick("library", true);
    const files = platformFiles("someone");
    await files.save("a.full.jpg", (await preparePhoto(picked)).full);
    await picked.discard();

    expect(sizes).toEqual([
      { width: 2048, height: 1536 },
      { width: 480, height: 360 },
    ]);
    expect([picked.name, unreleased.size, Paths.cache.list()]).toEqual(["IMG_1.HEIC", 0, []]);
    expect(await files.names()).toEqual(["a.full.jpg"]);
    expect(await files.uriOf("a.full.jpg")).toContain(Paths.document.uri);
    expect(Buffer.from((await files.read("a.full.jpg"))!).equals(jpeg)).toBe(true);
    await files.clear();
    expect([await files.names(), await files.read("a.full.jpg")]).toEqual([[], null]);
  });
});
