"""Finds household quantities that bring a day's dishes to the targets.

A local search over whole steps: it changes one slot at a time, then raises one slot while it
lowers another, until no move reduces the cost.
"""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from kasrat.domain.diet.foods import STAPLE_ROLES, FoodRole, MealKind
from kasrat.domain.diet.meal_composition import MealSlot

MEAL_ENERGY_SHARES = {
    MealKind.BREAKFAST: 0.23,
    MealKind.MORNING_SNACK: 0.08,
    MealKind.LUNCH: 0.32,
    MealKind.EVENING_SNACK: 0.10,
    MealKind.DINNER: 0.27,
}
# The energy of a day in which every dish has its usual quantity.
USUAL_DAY_KCAL = 2100
MIN_QTY_SCALE = 0.85
SCALED_ROLES = STAPLE_ROLES | {FoodRole.BREAKFAST, FoodRole.ONE_POT}
SCALED_QTY_COST = 32.0
FIXED_QTY_COST = 3.0
ENERGY_COST_PER_SQUARED_PERCENT = 0.6
MEAL_SHARE_COST_PER_SQUARED_PERCENT = 0.05
PROTEIN_SHORTFALL_COST_PER_PERCENT = 1.0
PROTEIN_EXCESS_COST_PER_PERCENT = 0.1
BELOW_FLOOR_COST_PER_KCAL = 100.0
MIN_IMPROVEMENT = 1e-6


@dataclass(frozen=True, slots=True)
class DailyTargets:
    kcal: int
    protein_g: int
    floor_kcal: int


class _Option(NamedTuple):
    qty: float
    kcal: float
    protein_g: float
    cost: float


class _Move(NamedTuple):
    """One step of one slot, with its change in energy, protein and the slot's and meal's cost."""

    kcal: float
    protein_g: float
    cost: float
    meal: MealKind
    slot_index: int
    offset: int


def solve_quantities(slots: Sequence[MealSlot], targets: DailyTargets) -> list[float]:
    """Return the quantity for each slot; 0 leaves an optional dish out."""
    return _PortionSearch(slots, targets).solve()


class _PortionSearch:
    def __init__(self, slots: Sequence[MealSlot], targets: DailyTargets) -> None:
        self._targets = targets
        self._meals = [slot.meal for slot in slots]
        self._options = [_list_options(slot, targets.kcal) for slot in slots]
        self._indexes = [row.index(min(row, key=lambda item: item.cost)) for row in self._options]
        self._meal_cost_per_squared_kcal = (
            MEAL_SHARE_COST_PER_SQUARED_PERCENT * (100 / targets.kcal) ** 2
        )
        self._kcal = self._protein_g = 0.0
        self._kcal_by_meal: dict[MealKind, float] = defaultdict(float)
        for meal, row, index in zip(self._meals, self._options, self._indexes, strict=True):
            self._add_nutrients(meal, row[index].kcal, row[index].protein_g)

    def solve(self) -> list[float]:
        while True:
            increases, decreases = self._list_moves(1), self._list_moves(-1)
            moves = self._find_move(increases + decreases) or self._find_pair(increases, decreases)
            if not moves:
                rows = zip(self._options, self._indexes, strict=True)
                return [row[index].qty for row, index in rows]
            for move in moves:
                self._indexes[move.slot_index] += move.offset
                self._add_nutrients(move.meal, move.kcal, move.protein_g)

    def _add_nutrients(self, meal: MealKind, kcal: float, protein_g: float) -> None:
        self._kcal += kcal
        self._protein_g += protein_g
        self._kcal_by_meal[meal] += kcal

    def _list_moves(self, offset: int) -> list[_Move]:
        moves = []
        for slot_index, row in enumerate(self._options):
            index, meal = self._indexes[slot_index], self._meals[slot_index]
            if not 0 <= index + offset < len(row):
                continue
            before, after = row[index], row[index + offset]
            kcal = after.kcal - before.kcal
            meal_error = self._kcal_by_meal[meal] - MEAL_ENERGY_SHARES[meal] * self._targets.kcal
            meal_cost = self._meal_cost_per_squared_kcal * kcal * (2 * meal_error + kcal)
            cost = after.cost - before.cost + meal_cost
            protein_g = after.protein_g - before.protein_g
            moves.append(_Move(kcal, protein_g, cost, meal, slot_index, offset))
        return moves

    def _find_move(self, moves: list[_Move]) -> tuple[_Move, ...]:
        best_cost = self._calculate_target_cost(0, 0) - MIN_IMPROVEMENT
        best_moves: tuple[_Move, ...] = ()
        for move in moves:
            cost = move.cost + self._calculate_target_cost(move.kcal, move.protein_g)
            if cost < best_cost:
                best_cost, best_moves = cost, (move,)
        return best_moves

    def _find_pair(self, increases: list[_Move], decreases: list[_Move]) -> tuple[_Move, ...]:
        best_cost = self._calculate_target_cost(0, 0) - MIN_IMPROVEMENT
        best_moves: tuple[_Move, ...] = ()
        for increase in increases:
            for decrease in decreases:
                cost = increase.cost + decrease.cost
                if increase.meal is decrease.meal:
                    # The cross term of the meal's squared error.
                    cost += 2 * self._meal_cost_per_squared_kcal * increase.kcal * decrease.kcal
                # The target cost is never negative, so this pair cannot win.
                if cost >= best_cost or increase.slot_index == decrease.slot_index:
                    continue
                cost += self._calculate_target_cost(
                    increase.kcal + decrease.kcal, increase.protein_g + decrease.protein_g
                )
                if cost < best_cost:
                    best_cost, best_moves = cost, (increase, decrease)
        return best_moves

    def _calculate_target_cost(self, kcal_change: float, protein_change_g: float) -> float:
        targets = self._targets
        kcal = self._kcal + kcal_change
        energy_error_percent = 100 * kcal / targets.kcal - 100
        protein_error_percent = 100 * (self._protein_g + protein_change_g) / targets.protein_g - 100
        cost = ENERGY_COST_PER_SQUARED_PERCENT * energy_error_percent * energy_error_percent
        if protein_error_percent < 0:
            cost -= PROTEIN_SHORTFALL_COST_PER_PERCENT * protein_error_percent
        else:
            cost += PROTEIN_EXCESS_COST_PER_PERCENT * protein_error_percent
        if kcal < targets.floor_kcal:
            cost += BELOW_FLOOR_COST_PER_KCAL * (1 + targets.floor_kcal - kcal)
        return cost


def _list_options(slot: MealSlot, target_kcal: int) -> list[_Option]:
    dish = slot.dish
    is_scaled = dish.food.role in SCALED_ROLES and slot.inclusion_cost is None
    scale = max(target_kcal / USUAL_DAY_KCAL, MIN_QTY_SCALE) if is_scaled else 1
    qty_cost = SCALED_QTY_COST if is_scaled else FIXED_QTY_COST
    options = [] if slot.inclusion_cost is None else [_Option(0, 0, 0, 0)]
    qty = dish.min_qty
    while qty <= dish.max_qty:
        cost = qty_cost * (qty / (dish.usual_qty * scale) - 1) ** 2 + (slot.inclusion_cost or 0)
        options.append(_Option(qty, qty * dish.unit_kcal, qty * dish.unit_protein_g, cost))
        qty += dish.qty_step
    return options
