import { Burger, Button, Drawer } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import type { ReactNode } from "react";
import { IoPhonePortraitOutline } from "react-icons/io5";
import { Link, Outlet } from "react-router";
import { Brand } from "~/components/brand";
import { StateMessage } from "~/components/state-message";
import { useCurrentUser } from "~/features/auth/session-gate";
import classes from "./admin-layout.module.css";
import { Sidebar } from "./sidebar";

/** `main` is the viewport's height and scrolls, so a page can also fill it and scroll its own panes. */
export function AdminLayout(): ReactNode {
  const [isMenuOpen, menu] = useDisclosure();
  return (
    <div className={classes.layout}>
      <header className={classes.topBar}>
        <Burger opened={isMenuOpen} size="sm" aria-label="Open the menu" onClick={menu.open} />
        <Brand size={28} />
      </header>
      <div className={classes.sidebar}>
        <Sidebar />
      </div>
      <Drawer.Root opened={isMenuOpen} position="left" size={260} onClose={menu.close}>
        <Drawer.Overlay />
        <Drawer.Content aria-label="Menu">
          <Sidebar onNavigate={menu.close} />
        </Drawer.Content>
      </Drawer.Root>
      <main className={classes.main}>
        <Outlet />
      </main>
    </div>
  );
}

export function AdminOnly(): ReactNode {
  if (useCurrentUser().role === "admin") return <Outlet />;
  return (
    <StateMessage
      icon={IoPhonePortraitOutline}
      title="This website is for administrators"
      message="Your surveys are in the Cairnfield app on your phone. To design surveys here, ask an administrator to change your role."
    >
      <Button component={Link} to="/account" variant="light">
        Go to your account
      </Button>
    </StateMessage>
  );
}
