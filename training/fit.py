"""Fits one network on the material that main.ts has written, and exports it as ONNX."""

import argparse
import time
from collections import defaultdict
from pathlib import Path

import torch

from fitting.harmony_task import HarmonyTask
from fitting.material import Material
from fitting.rhythm_task import RhythmTask

Task = HarmonyTask | RhythmTask
TASKS: dict[str, type[Task]] = {"harmony": HarmonyTask, "rhythm": RhythmTask}

LEARNING_RATE = 3e-3
WEIGHT_DECAY = 0.05
WARM_UP_STEPS = 100
REPORTS = 20


def fit(task: Task, step_count: int) -> None:
    parameters = list(task.network.parameters())
    matrices = [values for values in parameters if values.ndim == 2 and min(values.shape) >= 16]
    rest = [values for values in parameters if not any(values is matrix for matrix in matrices)]
    optimizers = [
        torch.optim.Muon(matrices, LEARNING_RATE, WEIGHT_DECAY, adjust_lr_fn="match_rms_adamw"),
        torch.optim.AdamW(rest, LEARNING_RATE, weight_decay=0.01, fused=True),
    ]

    def pace(step: int) -> float:
        return min((step + 1) / WARM_UP_STEPS, 1, 1.3 * (1 - step / step_count))

    schedules = [torch.optim.lr_scheduler.LambdaLR(optimizer, pace) for optimizer in optimizers]
    report_every = max(1, step_count // REPORTS)
    totals: dict[str, float] = defaultdict(float)
    for step, batch in zip(range(1, step_count + 1), task.batches(), strict=False):
        losses = task.losses(batch)
        task.network.zero_grad()
        torch.autograd.backward(torch.stack(list(losses.values())).sum())
        torch.nn.utils.clip_grad_norm_(parameters, 1.0)
        for optimizer, schedule in zip(optimizers, schedules, strict=True):
            optimizer.step()
            schedule.step()
        for name, loss in losses.items():
            totals[name] += loss.item() / report_every
        if step % report_every == 0:
            means = ", ".join(f"{name} {total:.3f}" for name, total in totals.items())
            print(f"step {step} after {time.process_time():.0f} s: {means}", flush=True)
            totals.clear()


def export(task: Task, path: Path) -> None:
    network = task.network.eval()
    inputs = tuple(values[:1] for values in task.inputs(next(task.batches())))
    torch.onnx.export(
        network,
        inputs,
        path,
        input_names=network.input_names,
        output_names=network.output_names,
        dynamic_axes={network.input_names[0]: {1: "time"}},
        # The newer exporter writes the path of each source file into the model.
        dynamo=False,
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("task", choices=TASKS)
    parser.add_argument("material", type=Path)
    parser.add_argument("model", type=Path)
    parser.add_argument("--held-out-fold", type=int, required=True)
    parser.add_argument("--steps", type=int, required=True)
    options = parser.parse_args()

    # One thread, so that the same seed gives the same weights. main.ts runs fits side by side.
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    seed = options.held_out_fold
    torch.manual_seed(seed)
    task = TASKS[options.task](Material(options.material, options.held_out_fold, seed))
    fit(task, options.steps)
    if isinstance(task, HarmonyTask):
        task.fit_key_by_chords(options.steps // 30 + 3)
    export(task, options.model)


if __name__ == "__main__":
    main()
