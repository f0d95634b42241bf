import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { accounts } from "@/services/http";
import { setUser, useSession } from "@/state/session";

/** Keeps the stored rider fresh, and the profile's language, which SMS and mail use, the app's own. */
export function useProfileSync() {
  const { language } = useTranslation().i18n;
  useQuery({
    queryKey: ["me", "sync", language],
    gcTime: 0,
    async queryFn() {
      const stored = useSession.getState().user;
      const saved = await accounts.me();
      const user = saved.language === language ? saved : await accounts.updateProfile({ language });
      // An edit made in the meantime is newer than this answer.
      if (useSession.getState().user === stored) setUser(user);
      return user;
    }
  });
}
