import { skipToken } from "@reduxjs/toolkit/query";
import {
  useJoinedMissionsQuery,
  useStoredJoinedMissionsQuery,
  type JoinedMission,
} from "../../store/missionEndpoints";
import { useAccount } from "../useAccount";

const none: JoinedMission[] = [];

/** The server's list when it answers, and until then the copy from the last time it did. */
export function useJoinedMissions(): JoinedMission[] {
  const accountId = useAccount()?.id ?? skipToken;
  const fresh = useJoinedMissionsQuery(accountId, {
    refetchOnMountOrArgChange: true,
  });
  const stored = useStoredJoinedMissionsQuery(accountId);
  return fresh.currentData ?? stored.currentData ?? none;
}
