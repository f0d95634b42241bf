import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components/ui/Badge.jsx";
import { QueryState } from "../../../components/ui/QueryState.jsx";
import { staff } from "../api.js";
import { ConfirmedAction } from "../components/Actions.jsx";
import { CellText, Table } from "../components/Table.jsx";
import { createPolledQuery } from "../queries.js";

export function MembersPage({ member: currentMember }) {
  const { t } = useTranslation("deskService");
  const query = useQuery(createPolledQuery(["members"], staff.members));
  const columns = {
    member: ({ id, email }) => <CellText note={id === currentMember.id && t("member.you")}>{email}</CellText>,
    role: ({ role }) => <Badge>{t(`desk:role.${role}`)}</Badge>
  };
  const renderRemoveAction = ({ id, email }) =>
    id !== currentMember.id && (
      <ConfirmedAction
        i18nKey="deskService:member.remove"
        values={{ email }}
        onExecute={() => staff.removeMember(id)}
      />
    );

  return (
    <QueryState query={query}>
      {({ members }) => <Table columns={columns} rows={members} renderActions={renderRemoveAction} />}
    </QueryState>
  );
}
