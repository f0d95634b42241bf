import { limits } from "@payana/common/limits.js";
import { formatPhone } from "@payana/common/phones.js";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Button,
  Card,
  ConfirmDialog,
  EmptyState,
  IconButton,
  ListRow,
  QueryState,
  Screen,
  Text
} from "@/components";
import { sizes } from "@/design/tokens";
import { useAction } from "@/hooks/use-action";
import { ContactForm } from "./contact-form";
import { safety, useContacts } from "./safety-queries";

function Contact({ contact: { id, name, phone } }) {
  const { t } = useTranslation("safety");
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const remove = useAction({ run: () => safety.removeContact(id), refresh: ["contacts"], onSuccess: close });
  return (
    <Card>
      <ListRow
        left={<Avatar name={name} size={sizes.target} />}
        title={name}
        subtitle={formatPhone(phone)}
        right={
          <IconButton
            icon={Trash}
            tone="muted"
            label={t("contacts.removeNamed", { name })}
            onPress={() => setAsking(true)}
          />
        }
      />
      <ConfirmDialog
        danger
        open={asking}
        title={t("contacts.removeNamed", { name })}
        text={t("contacts.removeText")}
        confirmLabel={t("contacts.remove")}
        busy={remove.isPending}
        onConfirm={remove.start}
        onClose={close}
      />
    </Card>
  );
}

export function ContactsScreen() {
  const { t } = useTranslation("safety");
  const query = useContacts();
  const [adding, setAdding] = useState(false);
  const number = query.data?.length;

  const footer =
    number >= limits.trustedContacts ? (
      <Text variant="small" tone="muted" centred>
        {t("contacts.full")}
      </Text>
    ) : (
      <Button icon={Plus} label={t("contacts.add")} onPress={() => setAdding(true)} />
    );

  return (
    <Screen
      back
      title={t("contacts.title")}
      subtitle={number > 0 && t("contacts.tally", { number })}
      footer={footer}
    >
      {number > 0 && <Text tone="soft">{t("contacts.about")}</Text>}
      <QueryState query={query}>
        {(contacts) =>
          number ? (
            contacts.map((contact) => <Contact key={contact.id} contact={contact} />)
          ) : (
            <EmptyState icon={Users} title={t("contacts.none")} text={t("contacts.about")} />
          )
        }
      </QueryState>
      <ContactForm open={adding} onClose={() => setAdding(false)} />
    </Screen>
  );
}
