import { useEffect, useRef } from "react";
import { TEST_LOGINS } from "../../testLogins";
import { DeviceControls } from "./DeviceControls";
import { SignInCodes } from "./SignInCodes";

export function DesktopLayout() {
  const frameRef = useRef<HTMLIFrameElement>(null);

  // The address bar follows the app, so it shows the current deep link and a reload keeps it.
  useEffect(() => {
    const timer = setInterval(() => {
      const frameLocation = frameRef.current?.contentWindow?.location;
      if (frameLocation?.origin === window.origin)
        history.replaceState(null, "", frameLocation.href);
    }, 500);
    return () => clearInterval(timer);
  }, []);

  return (
    <main>
      <iframe ref={frameRef} title="Phone" src={window.location.href} />
      <aside>
        <h2>Test logins</h2>
        {Object.entries(TEST_LOGINS).map(([account, email]) => (
          <div key={account} className="row">
            {account} <samp>{email}</samp>
          </div>
        ))}
        <h2>Latest sign-in codes</h2>
        <SignInCodes />
        <h2>Device</h2>
        <DeviceControls getControls={() => frameRef.current?.contentWindow?.previewControls} />
      </aside>
    </main>
  );
}
