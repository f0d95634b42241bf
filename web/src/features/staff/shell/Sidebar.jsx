import { useMutation } from "@tanstack/react-query";
import { Menu } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";
import { Brand } from "../../../components/layout/Brand.jsx";
import { LanguageSwitch } from "../../../components/layout/LanguageSwitch.jsx";
import { Button } from "../../../components/ui/Button.jsx";
import { Dialog } from "../../../components/ui/Dialog.jsx";
import { session, staff } from "../api.js";
import styles from "./shell.module.css";
import { useQueueCounts } from "./useQueueCounts.js";

function Account({ member }) {
  const { t } = useTranslation("desk");
  const signOut = useMutation({ mutationFn: () => staff.signOut(), onSettled: session.close });
  return (
    <div className={styles.account}>
      <small className="muted">{member.email}</small>
      <div className="row spread">
        <Button variant="quiet" tone="neutral" busy={signOut.isPending} onClick={() => signOut.mutate()}>
          {t("ui:signOut")}
        </Button>
        <LanguageSwitch />
      </div>
    </div>
  );
}

function Sections({ sections, counts, current, onNavigate }) {
  const { t } = useTranslation("desk");
  return (
    <nav className={styles.sections} aria-label={t("title")}>
      {sections.map(({ group, name, icon: Icon, tone = "info" }, index) => (
        <Link
          key={name}
          href={`/${name}`}
          aria-current={name === current ? "page" : undefined}
          data-new-group={(index > 0 && group !== sections[index - 1].group) || undefined}
          onClick={onNavigate}
        >
          <Icon size={18} />
          <span className="grow">{t(`section.${name}.title`)}</span>
          {Boolean(counts[name]) && (
            <span className={styles.count} data-tone={tone}>
              {counts[name]} <span className="visually-hidden">{t("waiting")}</span>
            </span>
          )}
        </Link>
      ))}
    </nav>
  );
}

/** Renders a column in wide viewports, and a top bar with a menu dialog in narrow ones. */
export function Sidebar({ member, sections, current }) {
  const { t } = useTranslation("desk");
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const counts = useQueueCounts(sections);
  const closeMenu = () => setIsMenuOpen(false);
  const menu = (
    <>
      <Sections sections={sections} counts={counts} current={current} onNavigate={closeMenu} />
      <Account member={member} />
    </>
  );

  return (
    <header className={styles.sidebar}>
      <div className={styles.brand}>
        <Brand />
        <small className="muted">{t(`role.${member.role}`)}</small>
      </div>
      <div className={styles.column}>{menu}</div>
      <div className={styles.menuButton}>
        <Button
          variant="quiet"
          tone="neutral"
          icon={Menu}
          aria-haspopup="dialog"
          onClick={() => setIsMenuOpen(true)}
        >
          {t("menu")}
        </Button>
      </div>
      {isMenuOpen && (
        <Dialog title={t("title")} onClose={closeMenu}>
          {menu}
        </Dialog>
      )}
    </header>
  );
}
