import type { Fix } from "@passport/core/geo/fix";
import { isAtStop } from "@passport/core/guidance/arrival";
import { type Course, courseAfter } from "@passport/core/guidance/course";
import {
  advance,
  type Guidance,
  isUsable,
  SIGNAL_LOST_AFTER_MS,
  startGuidance,
} from "@passport/core/guidance/guidance";
import type { Prompt } from "@passport/core/guidance/prompts";
import { type Asking, askingAfter, mayAskAgain } from "@passport/core/guidance/rerouting";
import type { Track } from "@passport/core/guidance/track";
import type { RouteStyle } from "@passport/core/wire/directions";
import type { Stop } from "@passport/core/wire/stops";
import type { Clock, Unsubscribe } from "@/services/device/device";
import type { Directions, RouteSource } from "./directions";
import { type NoTurnReason, type Way, wayFrom } from "./way";

export interface Aim {
  target: Stop;
  style: RouteStyle;
}

export interface Report {
  /** The latest fix, which outlasts a short pause. */
  here: Fix | null;
  /** Null until there is a fix. */
  way: Way | null;
  /** How the latest request for a route stands. */
  request: "none" | "pending" | "answered" | "failed";
  isSignalLost: boolean;
}

export interface PilotListener {
  onReport(report: Report): void;
  onRoute(found: { track: Track; source: RouteSource }, aim: Aim): void;
  onRouteDropped(): void;
  onPrompt(prompt: Prompt, aim: Aim): void;
  /** The last prompt no longer holds. */
  onSilence(): void;
  onSignalLost(): void;
}

/** Guides to one target at a time: asks for routes, follows them, and asks again on leaving them. It starts paused. */
export class Pilot {
  private aim: Aim | null = null;
  private fix: Fix | null = null;
  private course: Course | null = null;
  private guidance: Guidance | null = null;
  private asking: Asking | null = null;
  private request: Report["request"] = "none";
  /** A route is wanted as soon as there is a fix, even by a car that is on one. */
  private isRouteWanted = false;
  /** A fix from before a pause is still shown, but no route starts from it. */
  private isFixCurrent = false;
  private isSignalLost = false;
  private pausedAtMs: number | null = -Infinity;
  private cancelWatchdog?: Unsubscribe;

  constructor(
    private readonly directions: Directions,
    private readonly clock: Clock,
    private readonly listener: PilotListener,
  ) {}

  aimAt(aim: Aim | null): void {
    const [before, after] = [this.aim?.target, aim?.target];
    const isSamePlace = before?.id === after?.id && before?.lat === after?.lat && before?.lng === after?.lng;
    const isSameStyle = this.aim?.style === aim?.style;
    this.aim = aim;
    if (isSamePlace && isSameStyle) return;
    if (!isSamePlace) {
      this.guidance = null;
      this.listener.onRouteDropped();
      this.listener.onSilence();
    }
    this.forgetRequests();
    this.askAgain();
  }

  askAgain(): void {
    this.isRouteWanted = this.request !== "pending";
    this.proceed();
  }

  /** The signal is back, so a traveller without turns need not wait out the pause between requests. */
  reconnected(): void {
    if (!this.needsRoute()) return;
    this.forgetRequests();
    this.proceed();
  }

  see(fix: Fix): void {
    if (this.pausedAtMs !== null) return;
    this.fix = fix;
    this.isFixCurrent = true;
    if (isUsable(fix)) {
      this.course = courseAfter(this.course, fix);
      this.watchSignal();
    }
    if (this.guidance) this.follow(this.guidance, fix);
    this.proceed();
  }

  pause(): void {
    // The monotonic clock stands still while a phone sleeps.
    this.pausedAtMs = this.clock.wallMs();
    this.isFixCurrent = false;
    this.cancelWatchdog?.();
    this.isRouteWanted ||= this.request === "pending";
    this.forgetRequests();
    this.listener.onSilence();
  }

  resume(): void {
    // After more than a moment away the car may be anywhere, so its place on the route is found afresh.
    const awayMs = this.pausedAtMs === null ? 0 : Math.abs(this.clock.wallMs() - this.pausedAtMs);
    if (awayMs >= SIGNAL_LOST_AFTER_MS) this.forgetPlace();
    this.pausedAtMs = null;
    if (this.fix) this.watchSignal();
    this.proceed();
  }

  private forgetPlace(): void {
    this.fix = null;
    this.course = null;
    this.isSignalLost = false;
    this.guidance &&= startGuidance(this.guidance.track);
  }

  /** An answer that is still on its way will be dropped. */
  private forgetRequests(): void {
    this.asking = null;
    this.request = "none";
  }

  private watchSignal(): void {
    this.isSignalLost = false;
    this.cancelWatchdog?.();
    this.cancelWatchdog = this.clock.after(SIGNAL_LOST_AFTER_MS, () => {
      this.isSignalLost = true;
      if (this.guidance?.status === "onRoute") this.listener.onSignalLost();
      this.report();
    });
  }

  private follow(before: Guidance, fix: Fix): void {
    this.guidance = advance(before, fix);
    if (this.guidance.prompt && this.aim) this.listener.onPrompt(this.guidance.prompt, this.aim);
    if (before.status === "onRoute" && this.guidance.status === "offRoute") this.listener.onSilence();
  }

  private needsRoute(): boolean {
    return this.guidance?.status !== "onRoute" && this.guidance?.status !== "arrived";
  }

  /** A saved route is no better than one that the car is on, and may be the very one that it has just left. */
  private wouldGainFrom(saved: Track): boolean {
    return this.needsRoute() && saved.lengthM !== this.guidance?.track.lengthM;
  }

  private isAskingDue(fix: Fix, { target }: Aim): boolean {
    if (!this.isFixCurrent || this.request === "pending" || !isUsable(fix)) return false;
    if (this.isRouteWanted) return true;
    if (!this.needsRoute()) return false;
    return !this.asking || (!isAtStop(fix, target) && mayAskAgain(this.asking, fix, this.clock.monotonicMs()));
  }

  private proceed(): void {
    const { fix, aim } = this;
    if (fix && aim && this.isAskingDue(fix, aim)) void this.ask(fix, aim);
    this.report();
  }

  private async ask({ lat, lng }: Fix, { target, style }: Aim): Promise<void> {
    const asking = askingAfter(this.asking, { lat, lng }, this.clock.monotonicMs());
    this.asking = asking;
    this.request = "pending";
    this.isRouteWanted = false;
    const heading = this.course?.heading ?? undefined;
    const answer = await this.directions.route({ lat, lng, heading }, target, style);
    if (this.asking !== asking) return;

    const isNews = answer.kind === "route" && (answer.source !== "saved" || this.wouldGainFrom(answer.track));
    this.request = isNews ? "answered" : "failed";
    if (isNews && this.fix) {
      this.listener.onRoute(answer, { target, style });
      this.follow(startGuidance(answer.track, this.course), this.fix);
    }
    this.report();
  }

  private noTurnReason(fix: Fix): NoTurnReason {
    if (this.request === "pending") return "finding";
    if (this.request === "failed") return "unavailable";
    if (!isUsable(fix)) return "weakSignal";
    return this.request === "answered" ? "offRoute" : "finding";
  }

  private report(): void {
    const { fix, aim, guidance, request, isSignalLost } = this;
    const way = fix && aim && wayFrom(fix, aim.target, guidance, this.noTurnReason(fix));
    this.listener.onReport({ here: fix, way, request, isSignalLost });
  }
}
