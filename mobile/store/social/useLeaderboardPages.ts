import type { LeaderboardPage, LeaderboardRow, LeaderboardScope } from "@passport/core/wire/social";
import { useState } from "react";
import { readLeaderboard } from "@/services/social/socialApi";
import { useAppDispatch } from "@/store/hooks";
import { callServer } from "./callServer";

interface Paging {
  first: LeaderboardPage;
  board: LeaderboardPage;
  loading: boolean;
  problem: string | null;
}

interface LeaderboardPages {
  rows: LeaderboardRow[];
  hasMore: boolean;
  loading: boolean;
  problem: string | null;
  loadMore: () => Promise<void>;
}

// Someone who was overtaken between two pages comes back in the second.
const joined = (board: LeaderboardPage, page: LeaderboardPage): LeaderboardPage => {
  const shown = new Set(board.items.map(({ userId }) => userId));
  return { items: [...board.items, ...page.items.filter(({ userId }) => !shown.has(userId))], next: page.next };
};

/** The first page and those asked for since. A fresh first page starts over. */
export const useLeaderboardPages = (scope: LeaderboardScope, first: LeaderboardPage): LeaderboardPages => {
  const dispatch = useAppDispatch();
  const [paging, setPaging] = useState<Paging>();
  const { board, loading, problem } =
    paging?.first === first ? paging : { board: first, loading: false, problem: null };

  const loadMore = async (): Promise<void> => {
    if (board.next === null || loading) return;
    setPaging({ first, board, loading: true, problem: null });
    const outcome = await dispatch(callServer(readLeaderboard(scope, board.next)));
    setPaging(
      outcome.ok
        ? { first, board: joined(board, outcome.data), loading: false, problem: null }
        : { first, board, loading: false, problem: outcome.message },
    );
  };

  return { rows: board.items, hasMore: board.next !== null, loading, problem, loadMore };
};
